<resources>
    <color name="window_background">#091611</color>
</resources>
