<resources>
    <string name="widget_label">Sıradaki hatırlatma</string>
    <string name="widget_description">Sıradaki etkinliğiniz ve niyeti</string>
</resources>
