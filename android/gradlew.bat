@rem Runs the Gradle version that React Native's own plugin is built with.
@call "%~dp0..\node_modules\@react-native\gradle-plugin\gradlew.bat" --project-dir "%~dp0." %*
