<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/window_background</item>
    </style>
</resources>
