<resources>
    <string name="widget_label">Peringatan seterusnya</string>
    <string name="widget_description">Aktiviti anda yang seterusnya dan niatnya</string>
</resources>
