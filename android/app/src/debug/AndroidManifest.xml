<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Only to load the bundle from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
