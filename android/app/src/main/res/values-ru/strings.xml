<resources>
    <string name="widget_label">Следующее напоминание</string>
    <string name="widget_description">Ваше следующее дело и намерение</string>
</resources>
