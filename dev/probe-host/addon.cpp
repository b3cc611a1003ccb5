// The Node.js shell of the probe core.
#include <napi.h>

#include <memory>
#include <vector>

#include "../../modules/net-probe/cpp/include/net_probe.h"

namespace {

struct NodeShell {
  Napi::ThreadSafeFunction on_batch;
  NetProbeCore* core = nullptr;
};

void forward_batch(void* context, int32_t call_id, const uint8_t* batch, size_t batch_length) {
  static_cast<NodeShell*>(context)->on_batch.NonBlockingCall(
      [call_id, bytes = std::vector<uint8_t>(batch, batch + batch_length)](
          Napi::Env env, Napi::Function callback) {
        callback.Call({Napi::Number::New(env, call_id),
                       Napi::Buffer<uint8_t>::Copy(env, bytes.data(), bytes.size())});
      });
}

// createCore(onBatch) returns { start, cancel, setKeepAlive }. The core lives until Node exits.
Napi::Value create_core(const Napi::CallbackInfo& arguments) {
  const Napi::Env env = arguments.Env();
  const auto shell = std::make_shared<NodeShell>();
  constexpr size_t kUnboundedQueue = 0;
  constexpr size_t kOwnerCount = 1;
  shell->core = net_probe_create(shell.get(), forward_batch, nullptr);
  shell->on_batch = Napi::ThreadSafeFunction::New(
      env, arguments[0].As<Napi::Function>(), "net-probe", kUnboundedQueue, kOwnerCount,
      [shell](Napi::Env) { net_probe_destroy(shell->core); });
  shell->on_batch.Unref(env);

  const auto start_call = [shell](const Napi::CallbackInfo& info) {
    const auto request = info[1].As<Napi::Uint8Array>();
    net_probe_start(shell->core, info[0].ToNumber().Int32Value(), request.Data(),
                    request.ByteLength());
  };
  const auto cancel_call = [shell](const Napi::CallbackInfo& info) {
    net_probe_cancel(shell->core, info[0].ToNumber().Int32Value());
  };
  const auto set_keep_alive = [shell](const Napi::CallbackInfo& info) {
    if (info[0].ToBoolean().Value()) {
      shell->on_batch.Ref(info.Env());
    } else {
      shell->on_batch.Unref(info.Env());
    }
  };

  Napi::Object core = Napi::Object::New(env);
  core.Set("start", Napi::Function::New(env, start_call));
  core.Set("cancel", Napi::Function::New(env, cancel_call));
  core.Set("setKeepAlive", Napi::Function::New(env, set_keep_alive));
  return core;
}

Napi::Object initialize_addon(Napi::Env env, Napi::Object exports) {
  exports.Set("createCore", Napi::Function::New(env, create_core));
  return exports;
}

}  // namespace

NODE_API_MODULE(net_probe, initialize_addon)
