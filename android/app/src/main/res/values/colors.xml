<resources>
    <color name="primary">#12865F</color>
    <color name="splash_background">#0F6F50</color>
    <color name="window_background">#F3F8F8</color>
</resources>
