<!-- The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <group
        android:translateX="-4"
        android:translateY="-4">
        <path
            android:pathData="@string/logo_ring_path"
            android:strokeColor="@android:color/white"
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
