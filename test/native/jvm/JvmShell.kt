import expo.modules.netprobe.jdk.ProbeCore
import expo.modules.netprobe.jdk.ProgressListener
import expo.modules.netprobe.jdk.StreamPool
import expo.modules.netprobe.jdk.SystemTrust
import expo.modules.netprobe.jdk.TlsClient
import expo.modules.netprobe.jdk.getErrorCode
import java.security.KeyStore
import java.security.cert.CertificateFactory
import java.security.cert.X509Certificate
import java.util.Base64
import javax.net.ssl.SSLSession
import javax.net.ssl.TrustManagerFactory
import javax.net.ssl.X509TrustManager

// Serves the JDK-only Kotlin to jvm-shell.ts. Each input line is a tab-separated request:
// request ID, function name, call ID and arguments. Each output line is a JSON reply or event.

/** The JDK's path validation with one trusted root. A name must equal one of the leaf's SANs. */
private class JdkTrust(rootDer: ByteArray) : SystemTrust {
  private val trustManager: X509TrustManager

  init {
    val root = CertificateFactory.getInstance("X.509").generateCertificate(rootDer.inputStream())
    val store = KeyStore.getInstance(KeyStore.getDefaultType())
    store.load(null)
    store.setCertificateEntry("root", root)
    val factory = TrustManagerFactory.getInstance(TrustManagerFactory.getDefaultAlgorithm())
    factory.init(store)
    trustManager = factory.trustManagers.single() as X509TrustManager
  }

  override fun checkChain(chain: Array<X509Certificate>, authType: String, serverName: String) {
    trustManager.checkServerTrusted(chain, authType)
  }

  override fun matchesName(serverName: String, session: SSLSession): Boolean {
    val leaf = session.peerCertificates.first() as X509Certificate
    return leaf.subjectAlternativeNames.orEmpty().any { it[1] == serverName }
  }
}

private fun decodeBytes(text: String): ByteArray = Base64.getDecoder().decode(text)

private fun encodeJson(value: Any?): String = when (value) {
  null, Unit -> "null"

  is String -> value.map { "\\u%04x".format(it.code) }.joinToString("", "\"", "\"")

  is ByteArray -> "{\"base64\":\"${Base64.getEncoder().encodeToString(value)}\"}"

  is List<*> -> value.joinToString(",", "[", "]") { encodeJson(it) }

  is Map<*, *> -> value.entries.joinToString(",", "{", "}") {
    "\"${it.key}\":${encodeJson(it.value)}"
  }

  else -> value.toString()
}

private fun printMessage(vararg fields: Pair<String, Any?>) = println(encodeJson(mapOf(*fields)))

private fun createProgressListener(callId: Int, isWrite: Boolean): ProgressListener =
  { byteCount, elapsedMs ->
    printMessage(
      "event" to "onStreamProgress",
      "callId" to callId,
      "isWrite" to isWrite,
      "byteCount" to byteCount,
      "elapsedMs" to elapsedMs,
    )
  }

private val streams = StreamPool()

private val core = ProbeCore(
  onBatch = { callId, batch ->
    printMessage("event" to "onCoreBatch", "callId" to callId, "batch" to batch)
  },
  onSocket = { descriptor, ip, _ ->
    printMessage("event" to "onSocket", "descriptor" to descriptor, "ip" to ip)
  },
)

private fun handleRequest(fields: List<String>, trust: SystemTrust) {
  val requestId = "requestId" to fields[0].toInt()
  val callId = fields[2].toInt()
  val arguments = fields.drop(3)
  val reply = { result: Result<Any?> ->
    result.fold(
      onSuccess = { printMessage(requestId, "value" to it) },
      onFailure = { printMessage(requestId, "code" to getErrorCode(it), "message" to "$it") },
    )
  }
  when (fields[1]) {
    "startCoreCall" -> reply(runCatching { core.start(callId, decodeBytes(arguments[0])) })

    "cancelCall" -> {
      core.cancel(callId)
      reply(runCatching { streams.cancel(callId) })
    }

    "openStream" -> {
      val (ip, port, serverName) = arguments
      val tlsClient = if (serverName.isEmpty()) {
        null
      } else {
        TlsClient(
          serverName,
          arguments.drop(3),
          trust,
        )
      }
      streams.create(callId)
      streams.submit(callId, reply) { it.open(ip, port.toInt(), tlsClient) {} }
    }

    "readStream" -> streams.submit(callId, reply) { it.read() }

    "writeStream" -> streams.submit(callId, reply) { it.write(decodeBytes(arguments[0])) }

    "discardStreamBytes" -> streams.submit(callId, reply) {
      it.discardBytes(arguments[0].toDouble().toLong(), createProgressListener(callId, false))
    }

    "writeRandomStreamBytes" -> streams.submit(callId, reply) {
      it.writeRandomBytes(arguments[0].toDouble().toLong(), createProgressListener(callId, true))
    }

    else -> error("Unknown function ${fields[1]}")
  }
}

/** The only argument is the trusted root certificate, as base64 DER. */
fun main(arguments: Array<String>) {
  val trust = JdkTrust(decodeBytes(arguments[0]))
  for (line in generateSequence { readlnOrNull() }) handleRequest(line.split('\t'), trust)
  core.close()
  streams.close()
}
