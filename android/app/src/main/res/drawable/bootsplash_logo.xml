<!-- A 96 dp tile, inside the 192 dp circle that the launch screen shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group
        android:translateX="40"
        android:translateY="40">
        <path
            android:fillColor="@color/logo_tile"
            android:pathData="M10,0 H30 A10,10 0 0 1 40,10 V30 A10,10 0 0 1 30,40 H10 A10,10 0 0 1 0,30 V10 A10,10 0 0 1 10,0 Z" />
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
