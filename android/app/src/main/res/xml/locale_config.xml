<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="vi" />
    <locale android:name="zh-Hans" />
    <locale android:name="fr" />
    <locale android:name="hi" />
    <locale android:name="id" />
    <locale android:name="ja" />
    <locale android:name="ko" />
    <locale android:name="ms" />
    <locale android:name="es" />
</locale-config>
