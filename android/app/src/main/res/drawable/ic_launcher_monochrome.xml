<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of src/assets/icon/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group
        android:translateX="60"
        android:translateY="60">
        <path
            android:pathData="M48,6 A42,42 0 1 1 48,90 A42,42 0 1 1 48,6 Z"
            android:strokeColor="#4D000000"
            android:strokeWidth="12" />
        <path
            android:pathData="M48,6 A42,42 0 1 1 8.056,60.979"
            android:strokeColor="#000000"
            android:strokeWidth="12" />
        <path
            android:pathData="M48,27 L66.187,37.5 V58.5 L48,69 L29.813,58.5 V37.5 Z"
            android:strokeColor="#000000"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
