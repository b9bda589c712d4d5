<resources>
    <color name="accent">#7CC2FF</color>
    <color name="background">#0E141B</color>
</resources>
