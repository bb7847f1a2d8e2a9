<resources>
    <string name="widget_label">Pengingat berikutnya</string>
    <string name="widget_description">Kegiatan berikutnya beserta niatnya</string>
</resources>
