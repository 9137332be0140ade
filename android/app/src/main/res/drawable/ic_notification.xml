<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-2" android:translateY="-2">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M13 8v3a3 3 0 0 0 6 0V8h2v3a3 3 0 0 0 6 0V8h2v3a3 3 0 0 0 6 0V8a5 5 0 0 1 5 5v26a5 5 0 0 1-5 5H13a5 5 0 0 1-5-5V13a5 5 0 0 1 5-5zM14.5 5.5a1.5 1.5 0 0 1 3 0V11a1.5 1.5 0 0 1-3 0zM22.5 5.5a1.5 1.5 0 0 1 3 0V11a1.5 1.5 0 0 1-3 0zM30.5 5.5a1.5 1.5 0 0 1 3 0V11a1.5 1.5 0 0 1-3 0zM14.5 19.5h7v3h-1V30a3.5 3.5 0 0 0 7 0v-7.5h-1v-3h7v3h-1V30a8.5 8.5 0 0 1-17 0v-7.5h-1z" />
    </group>
</vector>
