# JNI resolves native methods by class and method name.
-keepclasseswithmembers,includedescriptorclasses class app.andante.** { native <methods>; }

# Expo loads this class by name, and its own rule keeps only the members.
-keep class expo.modules.ExpoModulesPackageList { *; }

# Expo converts object arguments by reflecting on the annotations in this package.
-keep class expo.modules.kotlin.records.** { *; }
