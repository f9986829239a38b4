<resources>
    <color name="background">#F5F6FA</color>
    <color name="accent">#1D56D8</color>
    <color name="launcher_background">#152D5E</color>
    <bool name="has_light_background">true</bool>
</resources>
