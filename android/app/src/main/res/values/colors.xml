<resources>
    <color name="accent">#0A6A73</color>
    <color name="ground">#F2F2F6</color>
    <color name="icon_background">#0A6A73</color>
</resources>
