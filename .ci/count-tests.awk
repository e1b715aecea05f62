# Prints "PASSED FAILED", summed over jest's "Tests: …" lines and "N passed, N failed" lines.
# A skipped test counts as failed: a suite may not hide a missing tool.
/^Tests: / || /^[0-9]+ passed, [0-9]+ failed$/ {
  for (field = 2; field <= NF; field++) {
    if ($field ~ /^passed/) passed += $(field - 1)
    if ($field ~ /^(failed|skipped)/) failed += $(field - 1)
  }
}
END { print passed + 0, failed + 0 }
