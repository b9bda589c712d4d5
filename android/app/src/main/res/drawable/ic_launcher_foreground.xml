<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The 72-unit mark of BrandMark.tsx, inside the safe zone of an adaptive icon. -->
    <group android:translateX="18" android:translateY="17.5">
        <path android:fillColor="#FFC83D" android:pathData="M22,26a14,14 0,0 1,28 0z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M22,28.5h28V53H22zM28.5,34v4.2h5.3v10h4.4v-10h5.3V34z" />
        <path android:fillColor="#FFFFFF" android:pathData="M14.75,55.5h6.5a1.75,1.75 0,0 1,0 3.5h-6.5a1.75,1.75 0,0 1,0 -3.5zM28.75,55.5h14.5a1.75,1.75 0,0 1,0 3.5h-14.5a1.75,1.75 0,0 1,0 -3.5zM50.75,55.5h6.5a1.75,1.75 0,0 1,0 3.5h-6.5a1.75,1.75 0,0 1,0 -3.5z" />
    </group>
</vector>
