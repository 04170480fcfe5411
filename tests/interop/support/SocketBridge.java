import app.topicscope.brokersocket.core.Callback;
import app.topicscope.brokersocket.core.SocketRegistry;
import app.topicscope.brokersocket.core.TlsSettings;
import java.io.BufferedReader;
import java.io.FileInputStream;
import java.io.FileOutputStream;
import java.io.InputStream;
import java.io.InputStreamReader;
import java.io.OutputStream;
import java.nio.charset.StandardCharsets;
import java.security.KeyStore;
import java.security.cert.CertificateFactory;
import java.util.Arrays;
import java.util.Base64;
import java.util.Collections;
import java.util.List;
import java.util.Map;
import java.util.stream.Collectors;

/**
 * Stands in for the Kotlin wrapper, so that tests can drive the Java core. Each input line is a call
 * ID, a function name and its arguments, separated by tabs. Each output line is a JSON response.
 */
public final class SocketBridge {
  private static final class LineCallback implements Callback {
    private final String callId;

    LineCallback(String callId) {
      this.callId = callId;
    }

    @Override
    public void resolve(Object value) {
      System.out.println(toJson(Map.of("callId", callId, "value", value == null ? "" : value)));
    }

    @Override
    public void reject(String code, String message) {
      System.out.println(toJson(Map.of("callId", callId, "code", code, "message", message)));
    }
  }

  /** The arguments are a CA file to use as the system's roots, and a path for its trust store. */
  public static void main(String[] arguments) throws Exception {
    setSystemRoot(arguments[0], arguments[1]);
    SocketRegistry registry = new SocketRegistry();
    BufferedReader input = new BufferedReader(new InputStreamReader(System.in, StandardCharsets.UTF_8));
    for (String line = input.readLine(); line != null; line = input.readLine()) {
      dispatchCall(registry, line.split("\t", -1));
    }
    // The process exits only if this ends every socket's threads.
    registry.closeAll();
  }

  private static void dispatchCall(SocketRegistry registry, String[] fields) {
    Callback callback = new LineCallback(fields[0]);
    String socketId = fields[2];
    switch (fields[1]) {
      case "open":
        int port = Integer.parseInt(fields[4]);
        int timeoutMs = Integer.parseInt(fields[5]);
        TlsSettings tlsSettings = fields.length == 6 ? null : parseTlsSettings(fields);
        registry.open(socketId, fields[3], port, timeoutMs, tlsSettings, callback);
        break;
      case "read":
        registry.read(socketId, callback);
        break;
      case "write":
        registry.write(socketId, Base64.getDecoder().decode(fields[3]), callback);
        break;
      case "close":
        registry.close(socketId);
        callback.resolve(null);
        break;
      default:
        throw new IllegalArgumentException("Unknown function " + fields[1]);
    }
  }

  private static TlsSettings parseTlsSettings(String[] fields) {
    return new TlsSettings(
        fields[6], fields[7], parseList(fields[8]), parseList(fields[9]), fields[10], fields[11]);
  }

  private static List<String> parseList(String text) {
    return text.isEmpty() ? Collections.emptyList() : Arrays.asList(text.split(","));
  }

  private static void setSystemRoot(String caPath, String trustStorePath) throws Exception {
    String password = "topicscope";
    KeyStore trustStore = KeyStore.getInstance("PKCS12");
    trustStore.load(null, null);
    try (InputStream input = new FileInputStream(caPath);
        OutputStream output = new FileOutputStream(trustStorePath)) {
      trustStore.setCertificateEntry("ca", CertificateFactory.getInstance("X.509").generateCertificate(input));
      trustStore.store(output, password.toCharArray());
    }
    System.setProperty("javax.net.ssl.trustStore", trustStorePath);
    System.setProperty("javax.net.ssl.trustStorePassword", password);
  }

  private static String toJson(Object value) {
    if (value instanceof Map) {
      return ((Map<?, ?>) value)
          .entrySet().stream()
              .map(entry -> toJson(entry.getKey()) + ":" + toJson(entry.getValue()))
              .collect(Collectors.joining(",", "{", "}"));
    }
    if (value instanceof List) {
      return ((List<?>) value).stream().map(SocketBridge::toJson).collect(Collectors.joining(",", "[", "]"));
    }
    if (value instanceof byte[]) {
      return '"' + Base64.getEncoder().encodeToString((byte[]) value) + '"';
    }
    if (value instanceof String) {
      return '"' + ((String) value).replaceAll("[\"\\\\\\p{Cntrl}]", " ") + '"';
    }
    return value.toString();
  }
}
