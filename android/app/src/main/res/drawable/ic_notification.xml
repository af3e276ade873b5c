<!-- The paths are those of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="736"
    android:viewportHeight="736">
    <group android:translateX="-144" android:translateY="-152">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M282 446C282 338 346 252 450 218C468 212 480 236 464 247C416 280 388 314 381 352A102 102 0 1 1 282 454ZM538 446C538 338 602 252 706 218C724 212 736 236 720 247C672 280 644 314 637 352A102 102 0 1 1 538 454Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M512 694C440 624 326 604 220 630C196 636 200 668 224 666C332 654 432 678 502 742Q512 751 522 742C592 678 692 654 800 666C824 668 828 636 804 630C698 604 584 624 512 694Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M512 786C428 716 312 692 196 712C172 716 175 749 199 748C312 742 416 764 502 820Q512 826 522 820C608 764 712 742 825 748C849 749 852 716 828 712C712 692 596 716 512 786Z" />
    </group>
</vector>
