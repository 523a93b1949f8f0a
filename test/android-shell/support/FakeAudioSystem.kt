import app.andante.delayengine.AudioSystem
import app.andante.delayengine.StreamDevices

internal class FakeAudioSystem : AudioSystem {
  var hasHeadphones = true
  var grantsFocus = true
  var hasActiveCall = false
  var builtInMicrophoneId: Int? = 21

  /** Null unless monitoring. */
  var monitoredDevices: StreamDevices? = null
    private set

  /** Outlives [stopMonitoring], as a system callback that is already queued does. */
  lateinit var reportFault: (String) -> Unit
    private set

  override fun isInCall() = hasActiveCall

  override fun isHeadphoneOutput(deviceId: Int) =
    hasHeadphones && deviceId == FakeDevice.DEFAULT_OUTPUT_ID

  override fun findBuiltInMicrophoneId() = builtInMicrophoneId

  override fun startMonitoring(devices: StreamDevices, onFault: (String) -> Unit): Boolean {
    monitoredDevices = devices
    reportFault = onFault
    return grantsFocus
  }

  override fun stopMonitoring() {
    monitoredDevices = null
  }
}
