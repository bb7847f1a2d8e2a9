<resources>
    <string name="widget_label">اگلی یاد دہانی</string>
    <string name="widget_description">آپ کا اگلا معمول اور اس کی نیت</string>
</resources>
