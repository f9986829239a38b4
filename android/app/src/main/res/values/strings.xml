<resources>
    <string name="app_name">Tacholine</string>
</resources>
