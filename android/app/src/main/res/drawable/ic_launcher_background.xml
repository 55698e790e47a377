<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#2BBE82" android:centerColor="#12865F" android:endColor="#0C4A38" />
</shape>
