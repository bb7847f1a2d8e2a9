<resources>
    <color name="launch_background">#1E1226</color>
    <color name="launch_foreground">#FFCDB5</color>
</resources>
