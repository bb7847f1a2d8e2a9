<resources>
    <string name="widget_label">Prochain rappel</string>
    <string name="widget_description">Votre prochaine activité et son intention</string>
</resources>
