<resources>
    <string name="widget_label">التذكير القادم</string>
    <string name="widget_description">نشاطك القادم ونيّته</string>
</resources>
