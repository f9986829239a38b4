<resources>
    <color name="background">#0B1320</color>
    <color name="accent">#7DB1FF</color>
    <bool name="has_light_background">false</bool>
</resources>
