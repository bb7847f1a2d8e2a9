<resources>
    <string name="app_name">Nawa</string>
</resources>
