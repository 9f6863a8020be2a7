<!-- Merged into builds that have no google-services.json. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <application>
        <!-- ML Kit, which reads barcodes, uploads usage metrics through this service and has no
             setting to stop them. Crashlytics uploads through the same service. -->
        <service
            android:name="com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService"
            tools:node="remove" />
    </application>
</manifest>
