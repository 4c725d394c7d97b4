engine: pico
voices:
  nurse: { name: de-DE }
  woman: { name: de-DE, pitch: 1.15, formants: 1.04 }
  man: { name: de-DE, pitch: 0.65, formants: 0.85 }
