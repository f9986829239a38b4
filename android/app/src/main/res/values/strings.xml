<resources>
    <string name="app_name" translatable="false">Tacholine</string>
</resources>
