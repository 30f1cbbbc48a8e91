<resources>
    <color name="brand">#1F5FD6</color>
    <color name="window_background">#F2F4F7</color>
</resources>
