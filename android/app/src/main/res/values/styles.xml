<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours what the system draws: the calendar, the caret and selections. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/ground</item>
        <!-- Fields stand in the app's own rows, so they take no underline. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/ground</item>
        <item name="bootSplashLogo">@drawable/launch_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
