engine: pico
voices:
  pico:
    nurse: { name: de-DE }
    woman: { name: de-DE, pitch: 1.15, formants: 1.04 }
    man: { name: de-DE, pitch: 0.65, formants: 0.85 }
  espeak-ng:
    nurse: { name: de+f3 }
    woman: { name: de+f2 }
    man: { name: de }
  piper:
    nurse: { name: .cache/voices/de_DE-kerstin-low.onnx }
    woman: { name: .cache/voices/de_DE-kerstin-low.onnx }
    man: { name: .cache/voices/de_DE-thorsten-high.onnx }
