<resources>

    <!-- colorAccent tints the date and time dialogs, the text cursor and the selection handles. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/wellhead_primary</item>
        <item name="android:windowBackground">@color/wellhead_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <!-- MainActivity replaces it with AppTheme when it is created. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
