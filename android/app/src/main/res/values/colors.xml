<resources>
    <color name="brand">#0066B2</color>
    <color name="accent">#0066B2</color>
    <color name="background">#F5F6F8</color>
</resources>
