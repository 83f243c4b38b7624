<!-- The logo's box fills the 72 dp that a launcher's mask can show. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group
        android:translateX="10"
        android:translateY="10">
        <path
            android:pathData="@string/logo_ring_path"
            android:strokeColor="@color/logo_ring"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="@string/logo_triangle_path"
            android:strokeColor="@android:color/white"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
    </group>
</vector>
