<!-- The mark of src/assets/logo.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M53,45H26a13,13 0,1 1,13 -13c0,5 -4,8 -9,7.5S21,36 21,32a5,5 0,0 1,10 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
        <path
            android:pathData="M46,37v2M46,43.3v2M46,49.6v2"
            android:strokeColor="#EABA3F"
            android:strokeLineCap="round"
            android:strokeWidth="2.5" />
    </group>
</vector>
