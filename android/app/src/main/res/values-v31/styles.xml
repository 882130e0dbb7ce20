<resources>
    <!-- From Android 12 the system draws the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/navy</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/microphone</item>
    </style>
</resources>
