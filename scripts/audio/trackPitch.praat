# Prints the time and the pitch in semitones of each voiced frame of clip.wav.
form Track
  sentence directory
endform

Read from file: directory$ + "/clip.wav"
To Pitch: 0.005, 180, 600
frames = Get number of frames
for frame to frames
  time = Get time from frame number: frame
  pitch = Get value in frame: frame, "semitones re 100 Hz"
  if pitch <> undefined
    appendInfoLine: time, " ", pitch
  endif
endfor
