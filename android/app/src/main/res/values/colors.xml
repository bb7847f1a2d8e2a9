<resources>
    <color name="icon_background">#45193F</color>
    <color name="launch_background">#FCEFE8</color>
    <color name="launch_foreground">#45193F</color>
</resources>
