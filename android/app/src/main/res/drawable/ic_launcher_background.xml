<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="@color/icon_start" android:endColor="@color/icon_end" />
</shape>
