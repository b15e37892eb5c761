<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The app has its own dark palette, which the system must not invert. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <!-- Android 12 and later draw the launcher icon on this instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
    </style>
</resources>
