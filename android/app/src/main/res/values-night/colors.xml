<resources>
    <color name="window_background">#0E1116</color>
</resources>
