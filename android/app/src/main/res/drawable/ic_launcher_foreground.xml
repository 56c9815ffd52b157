<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.9"
        android:scaleY="0.9"
        android:translateX="25.2"
        android:translateY="24">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32,9 c7,9.5 12,15.5 12,22 a12,12 0 0 1 -24,0 c0,-6.5 5,-12.5 12,-22 z" />
        <path
            android:pathData="M13,47 h11 v9 M51,47 H40 v9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
