<resources>
    <string name="widget_label">Nächste Erinnerung</string>
    <string name="widget_description">Deine nächste Aktivität und die Absicht dazu</string>
</resources>
