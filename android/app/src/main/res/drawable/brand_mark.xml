<?xml version="1.0" encoding="utf-8"?>
<!-- The drawing of components/BrandMark.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/wellhead_primary"
        android:pathData="M14,0 h36 a14,14 0 0 1 14,14 v36 a14,14 0 0 1 -14,14 h-36 a14,14 0 0 1 -14,-14 v-36 a14,14 0 0 1 14,-14 z" />
    <path
        android:fillColor="@color/wellhead_on_primary"
        android:pathData="M32,9 c7,9.5 12,15.5 12,22 a12,12 0 0 1 -24,0 c0,-6.5 5,-12.5 12,-22 z" />
    <path
        android:pathData="M13,47 h11 v9 M51,47 H40 v9"
        android:strokeColor="@color/wellhead_on_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>
