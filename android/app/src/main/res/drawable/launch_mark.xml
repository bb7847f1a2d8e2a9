<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="288" android:viewportHeight="288">
    <group android:scaleX="8" android:scaleY="8" android:translateX="88" android:translateY="88">
        <path android:fillColor="@color/launch_foreground" android:pathData="M9,0h5v1h-5zM8,1h6v1h-6zM0,2h4v1h-4zM7,2h7v1h-7zM0,3h5v1h-5zM7,3h6v1h-6zM0,4h6v1h-6zM7,4h5v1h-5zM1,5h8v1h-8zM3,6h5v1h-5zM6,7h2v1h-2zM6,8h2v1h-2zM4,9h6v1h-6zM2,10h10v1h-10zM1,11h4v1h-4zM9,11h4v1h-4zM2,12h10v1h-10zM4,13h6v1h-6z" />
    </group>
</vector>
