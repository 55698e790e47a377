<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="1024" android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.68" android:scaleY="0.68">
        <path android:fillColor="#FFC21A" android:pathData="M464 264a48 48 0 1 0 96 0a48 48 0 1 0 -96 0" />
        <path android:fillColor="#FFFFFF" android:pathData="M264 488c-15 0-24-15-17-28 44-78 145-128 265-128s221 50 265 128c7 13-2 28-17 28z" />
        <path android:fillColor="#FFFFFF" android:pathData="M264 520h496c12 0 21 10 20 22-8 100-76 172-180 196l26 36c8 12 0 26-14 26H412c-14 0-22-14-14-26l26-36c-104-24-172-96-180-196-1-12 8-22 20-22z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="34" android:strokeLineCap="round" android:pathData="M270 568h-48c-56 0-56 84 0 84h90M754 568h48c56 0 56 84 0 84h-90" />
    </group>
</vector>
