# Replaces the pitch of voice.wav with the points in contour.tsv, and saves pitched.wav.
form Repitch
  sentence directory
endform

voice = Read from file: directory$ + "/voice.wav"
duration = Get total duration
contour = Read Table from tab-separated file: directory$ + "/contour.tsv"
points = Get number of rows
tier = Create PitchTier: "contour", 0, duration
for point to points
  Add point: object[contour, point, "time"], object[contour, point, "hertz"]
endfor

selectObject: voice
# The silence and voicing thresholds are low, so that a fading last vowel is repitched too.
To Pitch (ac): 0.005, 150, 15, "no", 0.01, 0.35, 0.01, 0.35, 0.14, 700
plusObject: voice
manipulation = To Manipulation
plusObject: tier
Replace pitch tier
selectObject: manipulation
Get resynthesis (overlap-add)
Save as WAV file: directory$ + "/pitched.wav"
