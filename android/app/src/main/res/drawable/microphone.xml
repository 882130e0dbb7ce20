<!-- The paths of web/public/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="40">
        <path
            android:fillColor="@color/gold"
            android:fillType="evenOdd"
            android:pathData="M42.04,38a12,12 0 0 1 23.92,0z" />
        <path
            android:fillColor="@color/gold"
            android:fillType="evenOdd"
            android:pathData="M42.1,40.5a12,12 0 0 0 23.8,0z" />
        <path
            android:fillColor="@color/gold"
            android:fillType="evenOdd"
            android:pathData="M47.5,52q6.5,3 13,0L58,77.4a4.02,4.02 0 0 1 -8,0zM52.4,60v5a1.6,1.6 0 0 0 3.2,0v-5a1.6,1.6 0 0 0 -3.2,0z" />
    </group>
</vector>
