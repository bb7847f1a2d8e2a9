<resources>
    <string name="app_name" translatable="false">Nawa</string>
    <string name="widget_label">Next reminder</string>
    <string name="widget_description">Your next activity and its intention</string>
</resources>
