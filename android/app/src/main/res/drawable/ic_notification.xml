<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-9" android:translateY="-8">
        <path
            android:pathData="M53,45H26a13,13 0,1 1,13 -13c0,5 -4,8 -9,7.5S21,36 21,32a5,5 0,0 1,10 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
