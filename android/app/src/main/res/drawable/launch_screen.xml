<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/navy" />
    <item
        android:width="240dp"
        android:height="240dp"
        android:drawable="@drawable/microphone"
        android:gravity="center" />
</layer-list>
