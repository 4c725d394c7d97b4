- id: intimsphaere-wahren
  noun: Intimsphäre
  correctVerb: wahren
  phrase: die Intimsphäre wahren
  cue: dafür sorgen, dass niemand beim Waschen zuschaut
  example: Wir haben die Tür geschlossen und so ihre Intimsphäre gewahrt.
  participle: gewahrt
  distractors:
    - { verb: aufbewahren, phrase: die Wertsachen aufbewahren }
    - { verb: warnen, phrase: vor einer Stufe warnen }
    - { verb: versorgen, phrase: einen Bewohner versorgen }
- id: zaehne-putzen
  noun: Zähne
  correctVerb: putzen
  phrase: die Zähne putzen
  cue: morgens und abends mit Bürste und Paste
  example: Herr Abara hat sich an der Bettkante die Zähne geputzt.
  participle: geputzt
  distractors:
    - { verb: waschen, phrase: das Gesicht waschen }
    - { verb: baden, phrase: die Füße baden }
    - { verb: wischen, phrase: den Boden wischen }
- id: haare-kaemmen
  noun: Haare
  correctVerb: kämmen
  phrase: die Haare kämmen
  cue: die Frisur in Ordnung bringen
  example: Frau Czerny hat sich heute selbst die Haare gekämmt.
  participle: gekämmt
  distractors:
    - { verb: feilen, phrase: die Fußnägel feilen }
    - { verb: aufräumen, phrase: den Nachttisch aufräumen }
    - { verb: falten, phrase: ein Handtuch falten }
- id: mund-ausspuelen
  noun: Mund
  correctVerb: ausspülen
  phrase: den Mund ausspülen
  cue: einen Schluck Wasser nehmen und wieder ausspucken
  example: Nach dem Inhalieren hat sie den Mund ausgespült.
  participle: ausgespült
  distractors:
    - { verb: ausgießen, phrase: das Waschwasser ausgießen }
    - { verb: gurgeln, phrase: mit Salbeitee gurgeln }
    - { verb: ausscheiden, phrase: Flüssigkeit ausscheiden }
- id: zahnprothese-einsetzen
  noun: Zahnprothese
  correctVerb: einsetzen
  phrase: die Zahnprothese einsetzen
  cue: das Gebiss in den Mund geben
  example: Zum Frühstück hat sie nur die obere Zahnprothese eingesetzt.
  participle: eingesetzt
  distractors:
    - { verb: einnehmen, phrase: die Tropfen einnehmen }
    - { verb: ankleiden, phrase: einen Bewohner ankleiden }
    - { verb: einflößen, phrase: etwas Tee einflößen }
- id: lotion-auftragen
  noun: Lotion
  correctVerb: auftragen
  phrase: eine Lotion auftragen
  cue: ein Pflegemittel dünn auf der Haut verteilen
  example: An den Schienbeinen habe ich ihre eigene Lotion aufgetragen.
  participle: aufgetragen
  distractors:
    - { verb: aufkleben, phrase: ein Pflaster aufkleben }
    - { verb: anlegen, phrase: eine Bandage anlegen }
    - { verb: überziehen, phrase: einen Kittel überziehen }
- id: hautfalten-abtrocknen
  noun: Hautfalten
  correctVerb: abtrocknen
  phrase: die Hautfalten abtrocknen
  cue: unter Brust und Bauch keine Nässe lassen
  example: Nach dem Duschen habe ich alle Hautfalten gut abgetrocknet.
  participle: abgetrocknet
  distractors:
    - { verb: entwässern, phrase: den Körper mit Tabletten entwässern }
    - { verb: absaugen, phrase: Schleim absaugen }
    - { verb: ausschwemmen, phrase: Ödeme ausschwemmen }
- id: waschlappen-auswringen
  noun: Waschlappen
  correctVerb: auswringen
  phrase: den Waschlappen auswringen
  cue: das Tuch drehen, bis es nicht mehr tropft
  example: Er hat den Waschlappen heute mit beiden Händen ausgewrungen.
  participle: ausgewrungen
  distractors:
    - { verb: ausschütten, phrase: das Wasser ausschütten }
    - { verb: entleeren, phrase: die Urinflasche entleeren }
    - { verb: verrenken, phrase: sich die Schulter verrenken }
- id: fingernaegel-feilen
  noun: Fingernägel
  correctVerb: feilen
  phrase: die Fingernägel feilen
  cue: sie ohne Schere kürzer und rund machen
  example: Nach dem Handbad habe ich ihr die Fingernägel gefeilt.
  participle: gefeilt
  distractors:
    - { verb: rasieren, phrase: das Kinn rasieren }
    - { verb: senken, phrase: das Fieber senken }
    - { verb: mörsern, phrase: Tabletten mörsern }
- id: bremsen-feststellen
  noun: Bremsen
  correctVerb: feststellen
  phrase: die Bremsen feststellen
  cue: dafür sorgen, dass der Rollstuhl nicht wegfährt
  example: Vor dem Aufstehen hat er beide Bremsen selbst festgestellt.
  participle: festgestellt
  distractors:
    - { verb: festlegen, phrase: ein Pflegeziel festlegen }
    - { verb: anhalten, phrase: den Atem anhalten }
    - { verb: ruhigstellen, phrase: den verletzten Arm ruhigstellen }
- id: fersen-entlasten
  noun: Fersen
  correctVerb: entlasten
  phrase: die Fersen entlasten
  cue: hinten am Fuß den Druck wegnehmen
  example: Wir haben die Fersen mit einem Kissen unter den Waden entlastet.
  participle: entlastet
  distractors:
    - { verb: erleichtern, phrase: das Atmen erleichtern }
    - { verb: entlassen, phrase: aus der Klinik entlassen }
    - { verb: lindern, phrase: den Juckreiz lindern }
- id: knie-anwinkeln
  noun: Knie
  correctVerb: anwinkeln
  phrase: die Knie anwinkeln
  cue: im Liegen die Füße näher zum Po stellen
  example: Zum Drehen hat Herr Abara die Knie selbst angewinkelt.
  participle: angewinkelt
  distractors:
    - { verb: bücken, phrase: sich nach den Schuhen bücken }
    - { verb: ballen, phrase: die Faust ballen }
    - { verb: zusammenrollen, phrase: eine Decke zusammenrollen }
- id: transfer-durchfuehren
  noun: Transfer
  correctVerb: durchführen
  phrase: einen Transfer durchführen
  cue: jemanden vom Bett in den Rollstuhl bringen
  example: Milan und ich haben den Transfer mit dem Lifter durchgeführt.
  participle: durchgeführt
  distractors:
    - { verb: transportieren, phrase: eine Probe transportieren }
    - { verb: bewegen, phrase: die Gelenke bewegen }
    - { verb: verabreichen, phrase: eine Spritze verabreichen }
- id: gewicht-verlagern
  noun: Gewicht
  correctVerb: verlagern
  phrase: das Gewicht nach vorn verlagern
  cue: vor dem Aufstehen den Oberkörper über die Füße bringen
  example: Sie hat das Gewicht nach vorn verlagert und ist allein aufgestanden.
  participle: verlagert
  distractors:
    - { verb: bücken, phrase: sich zum Boden bücken }
    - { verb: umziehen, phrase: sich zur Nacht umziehen }
    - { verb: überweisen, phrase: zur Orthopädin überweisen }
- id: gleichgewicht-halten
  noun: Gleichgewicht
  correctVerb: halten
  phrase: das Gleichgewicht halten
  cue: sicher stehen und nicht zur Seite kippen
  example: Am Waschbecken hat er ohne Hilfe das Gleichgewicht gehalten.
  participle: gehalten
  distractors:
    - { verb: tragen, phrase: feste Schuhe tragen }
    - { verb: heben, phrase: den Arm heben }
    - { verb: greifen, phrase: nach dem Handlauf greifen }
- id: dekubitus-vorbeugen
  noun: Dekubitus
  correctVerb: vorbeugen
  phrase: einem Dekubitus vorbeugen
  cue: früh etwas gegen das Wundliegen tun
  example: Mit häufigen Positionswechseln haben wir einem Dekubitus vorgebeugt.
  participle: vorgebeugt
  distractors:
    - { verb: vorbereiten, phrase: das Material vorbereiten }
    - { verb: schonen, phrase: den Rücken schonen }
    - { verb: vornehmen, phrase: eine Einschätzung vornehmen }
- id: ressourcen-foerdern
  noun: Ressourcen
  correctVerb: fördern
  phrase: die Ressourcen fördern
  cue: stärker machen, was jemand noch selbst kann
  example: Beim Anziehen haben wir gezielt ihre Ressourcen gefördert.
  participle: gefördert
  distractors:
    - { verb: auffordern, phrase: zum Mitmachen auffordern }
    - { verb: helfen, phrase: beim Duschen helfen }
    - { verb: anleiten, phrase: eine Auszubildende anleiten }
- id: fussstuetzen-hochklappen
  noun: Fußstützen
  correctVerb: hochklappen
  phrase: die Fußstützen hochklappen
  cue: am Rollstuhl Platz zum Aufstehen machen
  example: Vor dem Transfer habe ich die Fußstützen hochgeklappt.
  participle: hochgeklappt
  distractors:
    - { verb: hochlagern, phrase: die Beine hochlagern }
    - { verb: hochkrempeln, phrase: das Hosenbein hochkrempeln }
    - { verb: aufschlagen, phrase: die Bettdecke aufschlagen }
- id: sichtschutz-aufstellen
  noun: Sichtschutz
  correctVerb: aufstellen
  phrase: einen Sichtschutz aufstellen
  cue: eine leichte Wand zwischen die Betten bringen
  example: Für die Intimpflege habe ich einen Sichtschutz aufgestellt.
  participle: aufgestellt
  distractors:
    - { verb: aufstehen, phrase: vom Stuhl aufstehen }
    - { verb: erheben, phrase: einen Befund erheben }
    - { verb: unterstützen, phrase: beim Waschen unterstützen }
- id: hilfestellung-geben
  noun: Hilfestellung
  correctVerb: geben
  phrase: Hilfestellung geben
  cue: jemanden bei einer Bewegung ein wenig unterstützen
  example: Ich habe ihr nur beim Anziehen der Bluse Hilfestellung gegeben.
  participle: gegeben
  distractors:
    - { verb: tun, phrase: jemandem einen Gefallen tun }
    - { verb: setzen, phrase: sich ein Ziel setzen }
    - { verb: treffen, phrase: eine Absprache treffen }
